/* The first family of react-native-web's system font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url(/Inter.woff2);
}

@font-face {
  font-family: Ionicons;
  src: url(/Ionicons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* React Navigation and the charts name the generic system font, which @font-face cannot redefine. */
body,
svg text,
[style*='system-ui'] {
  font-family: '-apple-system', sans-serif !important;
}

/* A phone has neither scroll bars that take up space nor a focus ring around text inputs. */
.app * {
  scrollbar-width: none;
}

.app :is(input, textarea) {
  outline: none;
}

/* env(safe-area-inset-*) is zero in an iframe, so the element that measures it gets a phone's values. */
.framed [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* On a phone, text shrinks only if its style says so. :where() lets that style take precedence. */
:where(div[dir], h1[dir]) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/*
 * A native stack header insets the buttons beside its title. The back arrow has its own margin.
 * A [style] selector inside :has() would restyle the whole page whenever a row's style changes.
 */
div:first-child:nth-last-child(3):has(+ div > h1:only-child) > [role='button']:not(:has(img)) {
  margin-left: 16px;
}

div[style*='max-width']:has(> h1) + div > :last-child {
  margin-right: 16px;
}

div[style*='max-width'] > h1 {
  margin-inline: 12px;
}

/* react-native-web draws a teal Material switch and ignores thumbColor while it is on. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* Aligns an input's text with the prefix beside it. */
input[dir] {
  line-height: 20px;
}

/* iOS truncates the text of an input that has no focus. */
input[dir] {
  text-overflow: ellipsis;
}

.system-notice {
  position: fixed;
  inset: 54px 12px auto;
  z-index: 10000;
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 16px;
  border-radius: 16px;
  background: #303036;
  color: #fff;
  font-size: 13px;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.system-notice a {
  flex: none;
  color: #8cc6ff;
  font-weight: 600;
  pointer-events: auto;
}
