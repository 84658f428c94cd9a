@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: NotoSansMono-Regular;
  src: url('../../assets/fonts/NotoSansMono-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no scroll bar gutter, and the app draws the focus state of its text fields. */
* {
  scrollbar-width: none;
}

input[dir],
textarea[dir] {
  outline: none;
}
