@import 'tailwindcss' source('.');
@import '@fontsource-variable/inter';

@theme {
  --font-sans: 'Inter Variable', sans-serif;
  --color-navy: #0d1b3e;
  --color-navy-light: #1e2c4f;
}

@layer base {
  body {
    @apply bg-slate-50 text-sm text-slate-900 antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-blue-500;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}
