@tailwind base;
@tailwind components;
@tailwind utilities;

/* The rest selects elements, so it reaches only the website. */
html {
  color-scheme: dark;
  background: theme('colors.ground');
  scrollbar-color: theme('colors.outline') transparent;
}

* {
  scrollbar-width: thin;
}

body [tabindex]:focus-visible,
body a:focus-visible {
  outline: 2px solid theme('colors.blue-tint');
  outline-offset: -2px;
}

/* A field's own border shows its focus. The margin brings its label and message into view with it. */
body input,
body textarea {
  outline: none;
  scroll-margin: 40px 0 110px;
}
