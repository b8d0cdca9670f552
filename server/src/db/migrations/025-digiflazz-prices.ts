export const digiflazzPrices = `
create table digiflazz_prices (
  is_only_row boolean primary key check (is_only_row),
  prepaid jsonb,
  bills jsonb not null,
  readings integer not null,
  next_reading_at timestamptz not null
);
`;
