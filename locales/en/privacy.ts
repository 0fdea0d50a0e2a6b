export const privacy = {
  consents: {
    title: "Consents",
    heading: "What you have agreed to",
    intro: "Each consent belongs to one product. We use none of them for advertising.",
    givenOn: "Given on {{day, day}}",
    withdrawnOn: "Withdrawn on {{day, day}}",
    optional: "You can withdraw this one",
    withdraw: "Withdraw consent",
    question: "Withdraw this consent?",
    withdrawn: "Your consent is withdrawn.",
    effects: {
      electronicDelivery:
        "We will ask the insurer to post this policy’s documents to you. Your cover does not change.",
      bankSharing:
        "We cannot arrange the mortgage without it, so your application ends and its pending cashback is reversed.",
      retrieval: "We will cancel the request, delete your signed consent and stop using it.",
    },
    required: "The other consents are part of a contract. They end when it does.",
    emptyTitle: "No consents yet",
    emptyText: "We ask for one only when you take out a product or have us request a contract.",
  },
  export: {
    title: "Download my data",
    heading: "Everything in one ZIP file",
    size: "Size",
    megabytes: "about {{size}} MB",
    fileCount: "Documents",
    records: {
      title: "All your records",
      text: "Profile, policies, mortgages, investments, goals and messages, in a format that other apps can read.",
    },
    files: { title: "Original documents", text: "Contracts that you uploaded and documents that we issued." },
    warning: "The file has no password. Keep it somewhere safe.",
    submit: "Download",
  },
  deletion: {
    title: "Delete account",
    heading: "Before you go",
    cashbackLabel: "Cashback that you give up",
    cashbackDetail: "{{balance, money}} confirmed and {{pending, money}} pending",
    noCashback: "You have no unpaid cashback, so you give none up.",
    products: "Your policies and applications",
    activePolicies_one: "Your policy stays in force",
    activePolicies_other: "Your {{count}} policies stay in force",
    activePoliciesText: "Deleting the account cancels no contract. You keep paying the insurer.",
    openApplications_one: "Your open application will be cancelled",
    openApplications_other: "Your {{count}} open applications will be cancelled",
    deleted: {
      title: "What we delete",
      identity: "Your name, contact details and payout account",
      documents: "Contracts, policies, mortgages and all their files",
      activity: "Your answers, score, goals, lessons and messages",
      devices: "Your sign-in on every device, and the data stored on this device",
    },
    kept: {
      title: "What stays",
      transactions: "Finished transactions, anonymised",
      transactionsText:
        "Amounts and dates of trades and payouts stay in our books, without your name or account number.",
      archive: "Records of sales, for ten years",
      archiveText:
        "A broker must keep them by law. They carry your name and are in our archive, outside the app.",
    },
    downloadFirst: "Download your data first",
    downloadFirstDetail: "It cannot be recovered later",
    continue: "Continue to deletion",
    submit: "Delete my account",
    question: "Delete your account for good?",
    questionText: "Your data and files will be deleted right away. This cannot be undone.",
    done: "Your account is deleted.",
    blocked: {
      title: "We still hold your money",
      text: "You can delete the account once all of it is back with you.",
      close: "Close your investment account",
      closeText: "If you have one, we sell everything in it.",
      account: "Check your payout account",
      accountText: "We send the money there.",
      wait: "Wait for the payout",
      waitText: "We will tell you when it is sent. Then come back here.",
      action: "Go to Invest",
    },
  },
  work: {
    title: "The client has deleted their account",
    text: "Their details and this item’s notes are gone, and their consents no longer apply.",
    received: "Request received",
    steps: {
      title: "What is left to do",
      banks: "Withdraw anything that you sent to a bank",
      banksText: "We cancel insurance applications with the insurer automatically.",
      copies: "Delete your own copies",
      copiesText: "Downloaded files, e-mails and notes outside Opora.",
      finish: "Finish this item",
      finishText: "The button is among the item’s actions.",
    },
  },
  broker: {
    title: "Your broker",
    operatedBy: "Opora is run by",
    companyId: "Company ID {{id}}",
    write: "Write to us",
    call: "Call us",
    pay: {
      title: "How we are paid",
      text: "You pay us nothing for arranging a product. The provider pays us a commission, and your cashback comes from our own funds.",
    },
    register: {
      title: "Who supervises us",
      text: "The Czech National Bank, which keeps the public register of intermediaries.",
    },
    complaints: {
      title: "If something goes wrong",
      text: "Complain to us or to the Czech National Bank. The Financial Arbiter settles disputes over life insurance, loans and investments, and the Czech Trade Inspection Authority those over other insurance.",
    },
  },
  notice: {
    title: "Privacy notice",
    heading: "Your data works only for you",
    intro: "The app has no advertising, analytics or tracking.",
    collected: {
      title: "What we keep, and why",
      account: {
        title: "Your account",
        text: "Name, e-mail, and the birth date, phone and address that you give us, to provide the service. Your password is stored only as a hash that cannot be read back.",
      },
      finances: {
        title: "Your finances",
        text: "Your answers, property, goals and lesson progress, to work out your score and advice.",
      },
      products: {
        title: "Your products",
        text: "Quotes, applications, trades and bank accounts, to arrange what you order and to meet our legal duties. Life insurance also asks about your health.",
      },
      documents: {
        title: "Documents and messages",
        text: "Our own server reads the contracts that you upload. An adviser checks each report before you see it.",
      },
    },
    recipients: {
      title: "Who sees it",
      advisers: {
        title: "Our advisers",
        text: "Only through one of your requests, or when they send a payout. Each time they open a request is logged.",
      },
      providers: {
        title: "Insurers and banks",
        text: "Only when you order, apply or sign a consent. Comparing offers sends them nothing.",
      },
      processors: {
        title: "Our bank and e-mail provider",
        text: "The bank gets your account number for a payout. The e-mail provider delivers our messages.",
      },
    },
    retention: {
      title: "How long it stays",
      account: {
        title: "Until you delete your account",
        text: "Then only anonymised transactions and the log of advisers’ access remain. Backups keep a copy until they expire.",
      },
      quotes: {
        title: "Less for quotes that you did not order",
        text: "We delete life insurance quotes, with their health answers, after 90 days, and the others within three years.",
      },
      archive: {
        title: "Ten years for records of sales",
        text: "A broker must keep them by law, so a copy of each goes to our archive.",
      },
      device: {
        title: "On this device until you sign out",
        text: "An encrypted copy lets the app work offline.",
      },
    },
    rights: {
      title: "Your rights",
      control: {
        title: "You are in control",
        text: "In Profile you can correct, download or delete your data and withdraw consents. To object to its use or restrict it, write to us.",
      },
      complaint: {
        title: "You can complain",
        text: "To the Czech Office for Personal Data Protection (uoou.gov.cz).",
      },
    },
    controller: "Who is responsible",
  },
};
