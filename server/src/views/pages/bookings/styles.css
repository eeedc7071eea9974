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
