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
