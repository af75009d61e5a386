const MIN_WIDE_LAYOUT_WIDTH = 900;

function createElement(tagName, children, properties = {}) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function renderPanel(controls, { password, companies }) {
  const panel = document.querySelector("aside");
  const addHeading = (text) => panel.append(createElement("h2", [text]));
  const addRow = (label, control) => panel.append(createElement("label", [label, control]));
  panel.replaceChildren(panel.firstElementChild);

  for (const company of companies) {
    addHeading(company.name);
    addRow("Company code", createElement("code", [company.code]));
    for (const [role, email] of Object.entries(company.emails)) {
      addRow(role, createElement("code", [email]));
    }
    addRow("Password", createElement("code", [password]));
  }

  addHeading("Phone");
  for (const [name, { label, options }] of Object.entries(controls.switches)) {
    const optionElements = options.map((option) => new Option(option));
    const onchange = (event) => controls.setValue(name, event.target.value);
    addRow(label, createElement("select", optionElements, { onchange }));
  }
  for (const { label, run } of Object.values(controls.actions)) {
    panel.append(createElement("button", [label], { onclick: () => run() }));
  }
}

if (window === window.parent && window.innerWidth >= MIN_WIDE_LAYOUT_WIDTH) {
  window.onPreviewStart = renderPanel;
  document.querySelector("#root").replaceWith(document.querySelector("#wide-layout").content);
} else {
  const src = "/dev/index.bundle?platform=web&dev=true";
  document.body.append(createElement("script", [], { src }));
}
