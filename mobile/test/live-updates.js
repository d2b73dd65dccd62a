const { configure } = require('@testing-library/react-native');

// A busy machine can take longer than the usual second to open the store.
configure({ asyncUtilTimeout: 15_000 });

// Screens run over the real store and sync loop, whose updates arrive at any moment, as they do on a phone. Tests wait for
// what is shown, so React is told to expect no act() around those. Testing Library still wraps each render and gesture.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
