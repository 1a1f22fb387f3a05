html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

.payment-frame {
  position: fixed;
  inset: 0;
  z-index: 10000;
  width: 100%;
  height: 100%;
  background: rgb(var(--color-background));
}

/* The body is the phone. Its transform makes it the containing block of fixed-position modals. */
@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: rgb(var(--color-divider));
  }

  html > body {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #0f0b09,
      0 24px 60px rgb(28 21 18 / 35%);
    transform: translateZ(0);
  }
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: rgb(var(--color-on-feature)) !important;
}

/*
 * React Navigation hides a covered screen with `display: none`, where FlashList measures zero-height
 * rows and loses its scroll position. On a phone, a covered screen keeps its layout.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
