export const reusedReferences = `
create index cases_by_reused_reference on cases ((details ->> 'reference')) where kind = 'reference_reused';
`;
