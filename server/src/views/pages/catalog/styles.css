.card-price {
  display: grid;
  flex: none;
  text-align: right;
}
.reply {
  padding: 10px 12px;
  border-radius: 12px;
  background: #f1f5f9;
}
.stat {
  flex: 1 1 auto;
  padding: 8px 12px;
  border-radius: 14px;
  background: rgba(255, 255, 255, 0.12);
}
.stat strong {
  display: block;
  font-size: 18px;
  font-weight: 800;
}
.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  border-radius: 16px;
  scroll-snap-type: x mandatory;
}
.gallery img {
  flex: none;
  width: 88%;
  aspect-ratio: 3 / 2;
  border-radius: 16px;
  object-fit: cover;
  scroll-snap-align: center;
}
.gallery img:only-child {
  width: 100%;
}
.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 8px;
}
.slots .card {
  padding: 10px;
  text-align: center;
}
