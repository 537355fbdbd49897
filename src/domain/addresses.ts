interface AddressParts {
  street?: string | null;
  city?: string | null;
  region?: string | null;
  postalCode?: string | null;
  country?: string | null;
}

export function formatAddress({ street, city, region, postalCode, country }: AddressParts): string {
  const locality = [[city, region].filter(Boolean).join(', '), postalCode]
    .filter(Boolean)
    .join(' ');
  return [street, locality, country].filter(Boolean).join('\n');
}
