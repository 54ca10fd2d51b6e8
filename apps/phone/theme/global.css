@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser's own controls: date pickers, selects, scroll bars. */
html {
  color-scheme: dark;
  background-color: theme('colors.page');
}
