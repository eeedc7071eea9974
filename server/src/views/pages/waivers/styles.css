.signature {
  gap: 4px;
}
.guardian {
  margin-bottom: 8px;
}
.signature:not(:has([name='is_minor']:checked)) .guardian {
  display: none;
}
