.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: #e9edf2;
  color: #0d1520;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #15181d;
  border-radius: 54px;
  background: #15181d;
  box-shadow: 0 20px 50px rgb(13 21 32 / 25%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: #fff;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  position: absolute;
  left: 50%;
  border-radius: 20px;
  content: '';
  pointer-events: none;
  translate: -50%;
}

.phone::before {
  top: 9px;
  width: 112px;
  height: 30px;
  background: #15181d;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff;
  mix-blend-mode: difference;
}

.panel {
  box-sizing: border-box;
  width: 340px;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
  font-size: 13px;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel h2 {
  margin: 0;
  font-size: 15px;
}

.panel section {
  display: grid;
  gap: 10px;
  margin-top: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

.panel :is(.row, form) {
  display: flex;
  gap: 8px;
  align-items: end;
}

.panel .row {
  flex-wrap: wrap;
  align-items: center;
}

.panel label {
  display: grid;
  flex: 1;
  gap: 4px;
  color: #55626f;
}

.panel label.checkbox {
  display: flex;
  align-items: center;
}

.panel :where(input[type='text'], select, button) {
  box-sizing: border-box;
  min-width: 0;
  height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #f3f5f8;
  color: #0d1520;
  font: inherit;
}

.panel button {
  flex: none;
  border-radius: 17px;
  background: #e7f1fd;
  color: #0968d0;
  font-weight: 600;
  cursor: pointer;
}

.panel [role='alert'] {
  margin: 0;
  color: #c4262e;
}
