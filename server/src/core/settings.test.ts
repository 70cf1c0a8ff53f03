import { userInfo } from "node:os";
import { expect, test } from "vitest";
import { parseDatabaseUrl, parseSettings } from "./settings";

const VALID_ENVIRONMENT = {
	DATABASE_URL: "postgres://localhost/crewlark",
	SMTP_URL: "smtp://localhost:1025",
	MAIL_FROM: "Crewlark <ops@example.com>",
	AUTH_SECRET: "x".repeat(32),
};

test.each(Object.keys(VALID_ENVIRONMENT))("a missing %s is named", (name) => {
	expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: "" })).toThrow(`${name} is required`);
});

test.each([
	["AUTH_SECRET", "short"],
	["SMTP_URL", "http://localhost"],
	["SMTP_URL", "smtp://crew:100%sure@mail.example.com"],
	["DATABASE_URL", "mysql://localhost"],
	["MAIL_FROM", "Crewlark"],
	["PORT", "eighty"],
	["PUBLIC_URL", "crewlark"],
	["TRUST_PROXY", "sometimes"],
])("an invalid %s is named", (name, value) => {
	expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test("optional settings default to loopback without a trusted proxy", () => {
	expect(parseSettings(VALID_ENVIRONMENT)).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUST_PROXY: false });
});

test.each(["postgres://localhost/crewlark", "postgres:///crewlark?host=/var/run/postgresql"])(
	"%s gets psql's default user",
	(url) => {
		const { searchParams } = new URL(parseDatabaseUrl({ DATABASE_URL: url }));
		expect(searchParams.get("user")).toBe(process.env.PGUSER || userInfo().username);
	},
);

test.each(["postgres://crew@localhost/crewlark", "postgres://localhost/crewlark?user=crew"])(
	"%s keeps its user",
	(url) => {
		expect(parseDatabaseUrl({ DATABASE_URL: url })).toBe(url);
	},
);
