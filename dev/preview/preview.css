@font-face {
  font-family: 'GoogleSans-Medium';
  src: url('../../assets/fonts/GoogleSans-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Literata-Italic';
  src: url('../../assets/fonts/Literata-Italic.ttf');
}
@font-face {
  font-family: 'Literata-Regular';
  src: url('../../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../../assets/fonts/Literata-SemiBold.ttf');
}

html,
body,
body > div {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body > div {
  display: flex;
  flex-direction: column;
}

/* A phone shows no focus ring around a text field, and no scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

#launch-screen {
  position: fixed;
  inset: 0;
  z-index: 1;
  align-items: center;
  justify-content: center;
  background: rgb(var(--background));
  color: rgb(var(--primary));
  font: 30px Literata-SemiBold;
}

.phone-layout {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: rgb(var(--secondary));
  color: rgb(var(--foreground));
  font: 14px/2 Inter-Regular;
}
.phone-layout iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100% - 48px);
  flex: none;
  border: 10px solid #1c221e;
  border-radius: 40px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}
.phone-layout form {
  display: grid;
  width: 220px;
  gap: 12px;
}
.phone-layout h1 {
  margin: 0;
  font: 30px Literata-SemiBold;
}
.phone-layout :is(select, button) {
  width: 100%;
  padding: 10px;
  border: 1px solid rgb(var(--border));
  border-radius: 10px;
  background: rgb(var(--card));
  color: inherit;
  font: inherit;
}

/* A covered screen keeps its layout, as on a phone. Under `display: none`,
   FlashList measures every row as 0 high, and so mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, the first letter decides a line's direction. */
svg text {
  unicode-bidi: plaintext;
}
