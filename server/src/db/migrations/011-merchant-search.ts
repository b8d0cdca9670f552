export const merchantSearch = `
create function merchant_words(business_name text, city text, owner_name text) returns tsvector
language sql immutable as $$
  select to_tsvector(
    'simple',
    regexp_replace(business_name || ' ' || city || ' ' || coalesce(owner_name, ''), '[[:punct:]]', ' ', 'g')
  )
$$;
create index merchants_by_word on merchants using gin (merchant_words(business_name, city, owner_name));
create index merchants_by_age on merchants (created_at, id);
`;
