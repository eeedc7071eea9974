.trip {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.gallery {
  display: flex;
  gap: 3px;
  margin: -16px -16px 4px;
  overflow-x: auto;
  background: var(--page);
  aspect-ratio: 2 / 1;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.gallery img {
  flex: none;
  width: 90%;
  height: 100%;
  object-fit: cover;
  scroll-snap-align: start;
}
.gallery img:only-child {
  width: 100%;
}
.trip-heading p {
  margin-top: 4px;
  font-size: 0.875rem;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 14px;
  padding: 0;
  color: var(--navy);
  font-size: 0.8125rem;
  font-weight: 600;
}
.facts li {
  display: flex;
  align-items: center;
  gap: 5px;
}
.facts .icon {
  width: 16px;
  color: var(--green);
}
.booking-panel {
  scroll-margin-top: 16px;
}
.action-bar .price {
  font-size: 1.25rem;
  font-weight: 900;
}
.action-bar .button {
  min-width: 38%;
}
@media (max-width: 899px) {
  .month {
    padding: 2px 10px 10px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: #fff;
  }
}
@media (min-width: 900px) {
  .trip {
    grid-template:
      'heading panel' auto
      'gallery panel' auto
      'facts panel' auto
      'details panel' 1fr / minmax(0, 1fr) 380px;
    gap: 14px 32px;
  }
  .trip-heading {
    grid-area: heading;
  }
  .facts {
    grid-area: facts;
  }
  .trip-details {
    grid-area: details;
  }
  .gallery {
    display: grid;
    grid-area: gallery;
    grid-auto-columns: calc(34% - 6px);
    grid-auto-flow: column;
    grid-template: repeat(2, minmax(0, 1fr)) / 66%;
    gap: 6px;
    margin: 0;
    border-radius: 16px;
    scrollbar-width: thin;
  }
  .gallery img {
    width: 100%;
  }
  .gallery img:first-child,
  .gallery img:last-child:nth-child(even) {
    grid-row: span 2;
  }
  .gallery img:only-child {
    grid-column: span 2;
  }
  .booking-panel {
    position: sticky;
    top: 16px;
    grid-area: panel;
    align-self: start;
    max-height: calc(100vh - 32px);
    padding: 20px;
    overflow-y: auto;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: #fff;
    box-shadow: 0 8px 24px rgb(15 23 42 / 8%);
    scroll-margin-top: 100vh;
  }
  .booking-panel .price {
    font-size: 1.625rem;
    font-weight: 900;
  }
  .action-bar {
    display: none;
  }
}
