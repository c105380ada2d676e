export default {
  printWidth: 100,
  singleQuote: true,
  trailingComma: 'es5',
  bracketSameLine: true,
  overrides: [
    {
      files: 'mobile/**',
      options: {
        plugins: ['prettier-plugin-tailwindcss'],
        tailwindConfig: './mobile/tailwind.config.js',
        tailwindFunctions: ['clsx'],
      },
    },
  ],
};
