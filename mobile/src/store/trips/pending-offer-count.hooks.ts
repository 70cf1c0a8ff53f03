export function usePendingOfferCount(): number {
	return 0;
}
