@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser's own controls: date pickers, selects, scroll bars. */
html {
  color-scheme: dark;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  background-color: theme('colors.page');
}

/* We draw the arrow ourselves, clear of the round corner. */
select {
  appearance: none;
}

/*
 * The navigator takes a covered page out of the layout. Its list would then measure every row as
 * empty, load them all and lose its place, so the page keeps its size, as it does on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* Slower, since it restyles everything on the covered page. */
@supports not (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    visibility: hidden;
  }
}
