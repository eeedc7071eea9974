.search {
  display: grid;
  grid-template-columns: 5fr 3fr;
  gap: 10px;
  margin-top: 10px;
}
.search > :first-child,
.search button {
  grid-column: 1 / -1;
}
.categories {
  display: flex;
  gap: 8px;
  margin: -4px -16px;
  padding: 4px 16px;
  overflow-x: auto;
  scrollbar-width: none;
}
.spread > h2,
.pitch h2 {
  margin-top: 0;
}
.more {
  align-self: center;
  min-width: 200px;
}
.pitch {
  display: grid;
  gap: 20px;
  margin-top: 20px;
}
@media (min-width: 900px) {
  .page-header {
    padding-block: 32px 40px;
  }
  .wide h1 {
    font-size: 2.75rem;
  }
  .search {
    grid-template-columns: 1fr 200px 120px 160px;
    gap: 12px;
    margin-top: 16px;
  }
  .search > :first-child,
  .search button {
    grid-column: auto;
  }
  .search button {
    align-self: start;
    margin-top: 24px;
  }
  .categories {
    flex-wrap: wrap;
    gap: 6px;
  }
  .categories .chip {
    gap: 5px;
    padding-inline: 9px;
    font-size: 0.8125rem;
  }
  .pitch {
    grid-template-columns: 1fr 1fr;
    gap: 64px;
  }
}
