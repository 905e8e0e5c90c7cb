import { replaceOnce } from "./replaceOnce";

test("does not repeat an edit in a second prebuild", () => {
  const editCode = (code) => replaceOnce(code, "return", "start(); return");

  expect(editCode(editCode("{ return }"))).toBe("{ start(); return }");
});

test("names the text that a changed template lacks", () => {
  expect(() => replaceOnce("{}", "return", "start(); return")).toThrow('does not contain "return"');
});
