@font-face {
  font-family: 'Caveat-Regular';
  src: url('../../../assets/fonts/Caveat-Regular.ttf');
}
@font-face {
  font-family: 'DancingScript-Regular';
  src: url('../../../assets/fonts/DancingScript-Regular.ttf');
}
@font-face {
  font-family: 'GreatVibes-Regular';
  src: url('../../../assets/fonts/GreatVibes-Regular.ttf');
}
@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: 'Manrope-Medium';
  src: url('../../../assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: 'Manrope-SemiBold';
  src: url('../../../assets/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
}
/* A phone draws no ring around the field that has the keyboard. */
input,
textarea {
  outline: none;
  min-width: 0;
}
/* react-native-web paints the thumb of a switch that is on teal. */
[role='switch'] [aria-hidden] > div > div:nth-child(2) {
  background: white !important;
}
