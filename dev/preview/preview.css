@font-face {
  font-family: 'Cairo-Regular';
  src: url('../../src/assets/fonts/Cairo-Regular.ttf');
}

@font-face {
  font-family: 'Cairo-SemiBold';
  src: url('../../src/assets/fonts/Cairo-SemiBold.ttf');
}

@font-face {
  font-family: 'Cairo-Bold';
  src: url('../../src/assets/fonts/Cairo-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body,
#root {
  display: flex;
  flex-direction: column;
}

#root {
  flex: 1;
  min-height: 0;
}

/* A phone draws no focus ring around a text field, and selects no text during a drag. */
input[type='text'],
input[autocapitalize],
textarea {
  outline: none;
}

#root {
  user-select: none;
}

#simulation-bar {
  background: #191919;
  color: #ffffff;
  display: flex;
  font: 13px system-ui;
  gap: 16px;
  overflow-x: auto;
  padding: 6px 12px;
  white-space: nowrap;
}
