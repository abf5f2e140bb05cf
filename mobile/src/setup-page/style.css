/* The colours are the app's own: main.ts sets them from its theme. */
@font-face {
  font-family: Heading;
  font-weight: 700;
  src: url('@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf');
}
@font-face {
  font-family: Body;
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}
@font-face {
  font-family: Body;
  font-weight: 700;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.5 Body,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 16px;
  padding: 24px;
  background: var(--primary);
  color: var(--inverse);
}
main {
  width: 100%;
  max-width: 560px;
  margin: auto;
  padding: 24px;
}
section,
label {
  display: grid;
  gap: 16px;
}
label {
  gap: 8px;
}
h1,
h2 {
  font:
    700 1.5rem/1.15 Heading,
    sans-serif;
  letter-spacing: -0.03em;
  text-transform: uppercase;
}
h1 {
  margin-bottom: 8px;
  font-size: clamp(1.875rem, 6vw, 3rem);
}
.label,
.button {
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.subtle,
label .label {
  color: var(--subtle);
}
select {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--muted);
  color: inherit;
  font: inherit;
  font-weight: 700;
}
.button {
  padding: 16px;
  border-radius: 6px;
  background: var(--primary);
  color: var(--inverse);
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
ol {
  padding: 0;
  list-style: none;
  counter-reset: step;
}
li {
  position: relative;
  padding: 12px 0 12px 36px;
  border-bottom: 1px solid var(--rule);
  counter-increment: step;
}
li::before {
  content: counter(step);
  position: absolute;
  left: 0;
  font:
    700 1.25rem/1.2 Heading,
    sans-serif;
}
.well {
  padding: 16px;
  border: 1px solid var(--rule);
  background: var(--muted);
  font-size: 0.875rem;
}
summary {
  padding: 12px 0;
  font-weight: 700;
  cursor: pointer;
}
details + details {
  margin-top: -16px;
}

@media (min-width: 1000px) {
  body {
    display: flex;
  }
  header {
    position: sticky;
    top: 0;
    width: 40%;
    height: 100vh;
    padding: 48px;
  }
}
