export function useDeletionRequestCount(): number {
	return 0;
}
