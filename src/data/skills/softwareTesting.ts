import type { SkillField } from '@/types/keyword.types';

export const softwareTesting: SkillField = {
  tool: `
    Selenium|Selenium WebDriver, !Cypress, !Playwright, !Puppeteer, WebdriverIO, Appium, !Jest
    Vitest, !Mocha, !Jasmine, React Testing Library, JUnit, TestNG, Mockito, NUnit, xUnit, pytest
    RSpec, PHPUnit, XCTest, !Cucumber, !Gherkin, SpecFlow, Robot Framework, REST Assured, SoapUI
    JMeter, Gatling, k6, LoadRunner, TestRail, !Zephyr, qTest, BrowserStack, Sauce Labs, Katalon
    !Tosca, TestComplete, Charles Proxy, !Fiddler
  `,
  method: `
    unit testing|unit tests, integration testing|integration tests
    end-to-end testing|E2E testing|end-to-end tests, regression testing, functional testing
    manual testing, test automation|automated testing|automated tests|automation testing
    performance testing, load testing, stress testing, smoke testing, exploratory testing
    API testing, mobile testing, security testing, accessibility testing
    user acceptance testing|UAT, system testing, black box testing, white box testing
    contract testing, cross-browser testing, software testing, test planning|test plans
    test cases|test case design, test scripts, test strategy, defect tracking|bug tracking
    defect management, static analysis, ?testing
  `,
  credential: `
    ISTQB, CSTE
  `,
};
