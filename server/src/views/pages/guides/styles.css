.guide-header,
.guide-details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.stat {
  flex: 1 1 auto;
  padding: 8px 10px;
  border-radius: 14px;
  background: rgb(255 255 255 / 12%);
}
.stat strong {
  display: block;
  font-size: 1.125rem;
  font-weight: 800;
}
@media (max-width: 374px) {
  .guide-header h1 {
    font-size: 1.25rem;
  }
}
@media (min-width: 900px) {
  .guide-header {
    grid-template-columns: minmax(0, 1fr) 380px;
    align-items: center;
    padding-block: 16px;
  }
  .guide-details {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    gap: 48px;
    margin-top: 12px;
  }
}
