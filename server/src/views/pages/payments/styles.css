.requested-amount {
  font-size: clamp(1.5rem, 10vw, 2.5rem);
  font-weight: 900;
  line-height: 1.1;
  overflow-wrap: anywhere;
}
.payment-note {
  text-align: center;
}
