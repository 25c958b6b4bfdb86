@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/*
 * A desktop browser reports zero for env(safe-area-inset-*). These rules give
 * the element that measures them the insets of a phone of the window's height.
 */
[style*='safe-area-inset-top'] {
  padding: 24px 0 0 !important;
}

@media (min-height: 700px) {
  [style*='safe-area-inset-top'] {
    padding: 44px 0 24px !important;
  }
}

/* A browser scrolls a clipped container to a field that gets focus while its sheet slides in. */
[aria-modal] div:has([role='dialog']) {
  overflow: clip !important;
}

.viewfinder {
  position: absolute;
  inset: 0;
  background:
    radial-gradient(transparent 30%, rgb(0 0 0 / 60%)),
    repeating-linear-gradient(115deg, #2b3a55 0 3px, #243148 3px 6px);
}

.viewfinder[data-torch='true'] {
  filter: brightness(1.8);
}

.date-picker {
  padding: 20px;
  border: 0;
  border-radius: 20px;
  font:
    16px Roboto,
    system-ui,
    sans-serif;
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 45%);
}

.date-picker label {
  display: grid;
  gap: 12px;
  margin-bottom: 16px;
  font-weight: 700;
}

.date-picker input,
.date-picker button {
  min-width: 96px;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-radius: 12px;
  font: inherit;
}

.date-picker footer {
  display: grid;
  grid-auto-flow: column;
  gap: 12px;
}
