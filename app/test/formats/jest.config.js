const { projects, testTimeout } = require("../../jest.config");

module.exports = { ...projects[0], testTimeout, testMatch: ["<rootDir>/test/formats/record.ts"] };
