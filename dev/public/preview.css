:root {
  color-scheme: light dark;
}
html,
body,
#root,
main {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
}
main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dfe3ea, #07090d);
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #252b37;
  border-radius: 36px;
}
aside {
  width: 340px;
  max-height: 96vh;
  overflow-y: auto;
}
aside h2 {
  margin: 20px 0 6px;
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
aside label {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 3px 0;
}
aside code {
  user-select: all;
}
aside button {
  margin: 8px 8px 0 0;
}

/* Draws react-native-web's switch (a track and a thumb) in the proportions of a phone's. */
div:has(> input[role="switch"]) {
  width: 48px !important;
  height: 28px !important;
}
div:has(> input[role="switch"]) > div:nth-child(1) {
  height: 100%;
  border-radius: 14px !important;
}
div:has(> input[role="switch"]) > div:nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin-left: 2px !important;
  background: #fff !important;
}
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  margin-left: -26px !important;
}
