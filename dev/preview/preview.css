@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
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
}

/* A phone draws neither. */
* {
  scrollbar-width: none;
}
#root :is(input, textarea) {
  outline: none;
}

.shell {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: #e7e4df;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  color: #1e2329;
}
.shell iframe {
  width: 390px;
  height: min(844px, calc(100vh - 48px));
  border: 10px solid #1e2329;
  border-radius: 36px;
  background: #fff;
}
.panel {
  width: 300px;
  max-height: calc(100vh - 48px);
  overflow: auto;
}
.panel fieldset {
  margin: 0 0 12px;
  border: 1px solid #b9b5ae;
  border-radius: 8px;
}
.panel label {
  display: block;
}
.panel button {
  margin: 2px;
}
.panel ul {
  margin: 0;
  padding-left: 16px;
}

.wheel {
  /* The height of the iOS wheel. */
  height: 216px;
  padding: 0 24px;
  border: 0;
  border-radius: 12px;
  font:
    22px Inter-Regular,
    sans-serif;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A phone's multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}

.scaled-text {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
