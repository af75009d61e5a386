/** The switches and buttons of the stand-ins. The preview panel and the tests operate them. */
export function createControls() {
  const listeners = new Set();
  const controls = {
    switches: {},
    actions: {},
    /** The first of `options` is the initial value. */
    defineSwitch(name, label, options) {
      controls.switches[name] = { label, options, value: options[0] };
    },
    defineAction(name, label, run) {
      controls.actions[name] = { label, run };
    },
    getValue: (name) => controls.switches[name].value,
    setValue(name, value) {
      controls.switches[name].value = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return controls;
}
