@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html {
  text-rendering: geometricPrecision;
  color-scheme: light dark;
  background: light-dark(#dcdce6, #06060c);
}

/* The body is the phone. Its transform keeps sheets, which are fixed, inside it. */
body {
  height: 100dvh;
  margin: 0;
  transform: translate(0);
}

/* Where a sheet is mounted. Below the phone, focusing it would scroll the page. */
body > div {
  position: absolute;
  top: 0;
}

#phone {
  display: flex;
  height: 100%;
  overflow: hidden;
}

@media (min-width: 820px) {
  body {
    width: 390px;
    height: min(844px, 100dvh - 48px);
    margin: 24px 0 0 calc(50% - 390px);
    border-radius: 4px;
    box-shadow: 0 0 0 10px #2a2a3c;
  }
}

/* Under `display: none` a covered list measures 0, mounts every row and loses its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone: a text box grows with its text, and its frame shows the focus. */
textarea {
  field-sizing: content;
}
body > :not(#panel) :is(input, textarea) {
  outline: none;
}
body > :not(#panel) * {
  scrollbar-width: none;
}

button:focus-visible {
  outline: 2px solid light-dark(#004fc6, #8fb4ff) !important;
  outline-offset: -2px;
}
