html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  line-break: strict;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

:lang(ko) {
  word-break: keep-all;
}

:lang(ja) {
  word-break: auto-phrase;
}

body :focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: -2px;
}

/* A field shows focus on its own border. */
body :is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

.scene {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
