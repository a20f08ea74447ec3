/* A covered screen keeps its layout, as on a phone. A list that measures 0 loses its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
