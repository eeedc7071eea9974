.conversation-name {
  font-size: 1.25rem;
}

.conversation-name a {
  text-decoration: none;
}

.entry {
  display: grid;
  align-self: flex-start;
  gap: 4px;
  max-width: max(82%, 260px);
}

.entry.own {
  align-self: flex-end;
  justify-items: end;
}

.bubble {
  position: relative;
  width: fit-content;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: #fff;
}

.own .bubble {
  border-color: var(--navy);
  background: var(--navy);
  color: #fff;
}

.activity {
  display: grid;
  flex: none;
  justify-items: end;
  gap: 4px;
}
