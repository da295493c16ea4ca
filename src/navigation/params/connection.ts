export type ConnectionParams = { Connection: { connectionId: string } };
