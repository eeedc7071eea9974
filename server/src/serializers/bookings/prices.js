/** The `PriceList` schema, from a package's price columns. */
export function serializePriceList(priceList) {
  return {
    pricing_unit: priceList.pricing_unit,
    unit_price_cents: priceList.price_cents,
    price_name: priceList.price_name,
    price_options: priceList.price_options,
    included_guest_count: priceList.included_guest_count,
    extra_guest_cents: priceList.extra_guest_cents,
  };
}

/** A list of the `PriceItem` schema. */
export function serializeItems(items) {
  return items.map((item) => ({
    kind: item.kind,
    option_id: item.option_id,
    name: item.name,
    quantity: item.quantity,
    unit_price_cents: item.unit_price_cents,
    amount_cents: item.quantity * item.unit_price_cents,
  }));
}
