const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { background: #FAF7F2; color: #3D322C; font: 16px/1.45 system-ui, sans-serif; }
  main {
    display: flex; flex-direction: column; justify-content: center; gap: 16px;
    max-width: 390px; min-height: 100dvh; margin: auto; padding: 20px; text-align: center;
  }
  h1 { color: #1C1512; font-size: 36px; line-height: 1.15; }
  form { display: grid; gap: 10px; margin-top: 8px; }
  button {
    min-height: 52px; border: 1px solid #8F847C; border-radius: 14px; background: #FFFFFF;
    color: #1C1512; font: inherit; font-weight: 600; cursor: pointer;
  }
  button:active { opacity: 0.7; }
  .success { border-color: #AD4C22; background: #AD4C22; color: #FFFFFF; }
  .decline { color: #B23636; }
  .badge {
    align-self: center; padding: 6px 14px; border: 1px solid; border-radius: 16px;
    background: #FFF8E6; color: #82620F; font-size: 14px; font-weight: 600;
  }
  .hint { color: #70655E; font-size: 14px; }`;

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Payment stand-in</title>
    <style>${STYLES}</style>
  </head>
  <body><main><p class="badge">Payment stand-in</p>${content}</main></body>
</html>`;
}

/** The form is multipart because the server has no parser for URL-encoded bodies. */
export function renderPaymentPage(paymentId: string, amountKzt: number): string {
  return renderPage(`
    <h1>${amountKzt.toLocaleString('ru')}&nbsp;₸</h1>
    <p>No real money moves here. Choose how this payment ends.</p>
    <form method="post" enctype="multipart/form-data">
      <button class="success" formaction="${paymentId}/success">Success</button>
      <button class="decline" formaction="${paymentId}/decline">Decline</button>
      <button formaction="${paymentId}/timeout">Timeout</button>
    </form>
    <p class="hint">With the last one the buyer never answers, and the order stays reserved.</p>`);
}

export function renderDonePage(): string {
  return renderPage('<h1>Done</h1><p>Return to Nesibe to see your order.</p>');
}
