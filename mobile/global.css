@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * The navigators hide a covered screen with `display: none`. Its list would then measure every row
 * as 0 px, mount them all, fetch every page and lose its place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
