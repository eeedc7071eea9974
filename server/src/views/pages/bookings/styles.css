.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 4px;
}
.button.approve {
  border-color: transparent;
  background: var(--green);
  color: #fff;
}
.tip-presets {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tip-presets .button {
  flex: 1;
  flex-direction: column;
  gap: 0;
}
.tip-amount {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 8px;
}
.tip-amount .button {
  min-height: 46px;
  margin-top: 25px;
}
