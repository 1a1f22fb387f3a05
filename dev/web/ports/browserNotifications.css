.notification-stack {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
  display: grid;
  gap: 6px;
}

.notification-stack .notification-banner {
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 0 10px;
  padding: 12px;
  border-radius: 20px;
  background: rgb(var(--color-surface));
  box-shadow: 0 8px 30px rgb(0 0 0 / 30%);
  color: rgb(var(--color-body));
  font: 13px/18px Onest-Regular;
  text-align: left;
}

.notification-banner::before {
  content: 'N' / '';
  grid-row: span 2;
  align-self: center;
  border-radius: 10px;
  background: rgb(var(--color-accent));
  color: rgb(var(--color-inverse));
  font: 22px/38px Vollkorn-ExtraBold;
  text-align: center;
}

.notification-banner strong {
  color: rgb(var(--color-strong));
  font: 14px/19px Onest-SemiBold;
}
