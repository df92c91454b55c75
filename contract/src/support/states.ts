export const ticketStates = ['open', 'answered', 'closed'] as const;
