:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#f6eedd, #1e1b15);
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

/* A browser's safe-area insets are 0. This gives a phone's to the element that measures them. */
body > [style*="safe-area-inset"] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  body > [style*="safe-area-inset"] {
    padding: 20px 0 0 !important;
  }
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: light-dark(#dbcfb6, #12100c);
}

.workbench > * {
  display: flex;
  width: 390px;
  height: 100%;
  max-height: 844px;
  overflow: hidden;
  border: 0;
  border-radius: 36px;
  box-shadow: 0 12px 40px #33291e40;
}

.date-picker {
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fffaef, #2a251c);
  color: light-dark(#33291e, #f3ead6);
  font: 600 17px system-ui;
}

.date-picker::backdrop {
  background: #0007;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid light-dark(#ddcfb2, #4a4130);
  border-radius: 16px;
  background: none;
  color: inherit;
  font: inherit;
}
