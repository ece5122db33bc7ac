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
