button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}
.field label,
legend {
  padding: 0;
  color: var(--body);
  font-size: 0.8125rem;
  font-weight: 700;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 46px;
  padding: 10px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: #fff;
  color: var(--navy);
  /* Safari zooms in on a field whose text is smaller. */
  font-size: 1rem;
  outline-offset: -1px;
}
.field select {
  padding-right: 40px;
  background: #fff url('/assets/chevronDown.svg') no-repeat right 12px center;
  text-overflow: ellipsis;
  appearance: none;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid] {
  border-color: var(--danger);
}
.field input.code {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-align: center;
}
::placeholder {
  color: var(--muted);
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
.check {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}
.check input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--navy);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 12px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: #fff;
  color: var(--navy);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
}
.pair > .button {
  flex-basis: auto;
  padding-inline: 8px;
}
.button.primary {
  min-height: 48px;
  padding-inline: 20px;
  border-color: transparent;
  background: var(--accent);
  font-size: 0.9375rem;
  font-weight: 800;
}
.button.navy {
  border-color: transparent;
  background: var(--navy);
  color: #fff;
}
.message .button {
  padding-inline: 24px;
}
.button.danger {
  min-height: 48px;
  border-color: currentColor;
  color: var(--danger);
}
.button:hover {
  filter: brightness(0.96);
}
.button:disabled {
  border-color: transparent;
  background: var(--border);
  color: var(--secondary);
  cursor: default;
}
.button.busy > .icon {
  display: none;
}
.button.busy::before {
  flex: none;
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
  content: '';
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
.text-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 700;
  text-decoration: underline;
}

.field-error:empty {
  margin-top: -12px;
}
.list > .stepper {
  gap: 2px;
  padding-block: 9px;
}
.stepper button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 1px solid var(--input-border);
  border-radius: 50%;
  background: #fff;
  touch-action: manipulation;
}
.stepper button:disabled {
  border-color: var(--border);
  color: var(--input-border);
  cursor: default;
}
.stepper input {
  width: 2.5em;
  height: 44px;
  padding: 0;
  border: 0;
  font-size: 1rem;
  font-weight: 800;
  text-align: center;
  appearance: textfield;
}
.stepper ::-webkit-inner-spin-button {
  display: none;
}
