export interface Login {
  email: string;
  password: string;
}

export const DEMO_LOGINS = {
  ana: { email: "ana@example.com", password: "mantel-demo" },
  ben: { email: "ben@example.com", password: "mantel-demo" },
} satisfies Record<string, Login>;
