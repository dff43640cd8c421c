@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

/* React Native Web draws a small switch with a teal thumb, and sizes it with inline styles. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  /* The track. */
  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  /* The thumb. */
  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    inset-inline-start: 0 !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    translate: 20px;
  }
}

dialog {
  width: 270px;
  padding: 20px;
  border: 0;
  border-radius: 18px;
  font: 14px/19px Inter-Regular;
  text-align: center;
}

dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

dialog h2 {
  margin: 0;
  font: 17px/22px Inter-SemiBold;
}

dialog button {
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f0f0f2, #2c2c2e);
  font: 16px Inter-SemiBold;
}

dialog button.destructive {
  color: light-dark(#b71c1c, #ef9a9a);
}
