details {
  margin-block: -10px;
}
details[open] {
  margin-bottom: 0;
}
summary::-webkit-details-marker {
  display: none;
}
.assurance strong {
  font-size: 0.875rem;
}
@media (max-width: 374px) {
  .thumbnail {
    display: none;
  }
}
