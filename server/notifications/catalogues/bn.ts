import type { Catalogue } from './catalogue';

export const BANGLA_CATALOGUE: Catalogue = {
  sms: {
    signInCode: (code) => `দোয়েল খাতার কোড ${code}। মেয়াদ ৫ মিনিট। কাউকে বলবেন না।`,
    resetCode: (code) => `দোয়েল খাতার পাসওয়ার্ড রিসেট কোড ${code}। কাউকে বলবেন না।`,
  },
  account: {
    passwordChanged: {
      title: 'পাসওয়ার্ড বদলানো হয়েছে',
      body: 'অন্য ডিভাইসগুলো থেকে সাইন আউট করা হয়েছে। আপনি না করে থাকলে এখনই সাপোর্টে যোগাযোগ করুন।',
    },
    passwordResetAllowed: {
      title: 'পাসওয়ার্ড রিসেটের অনুমতি দেওয়া হয়েছে',
      body: 'আগামী ২৪ ঘণ্টার মধ্যে একবার পাসওয়ার্ড রিসেট করতে পারবেন। আপনি না চেয়ে থাকলে এখনই সাপোর্টে যোগাযোগ করুন।',
    },
    paymentsHeld: {
      title: 'পেমেন্ট ২৪ ঘণ্টা বন্ধ থাকবে',
      body: 'পিন ছাড়া পাসওয়ার্ড রিসেট হয়েছে, তাই আপনার টাকা নিরাপদ রাখতে এই বিরতি। খাতা চালু আছে।',
    },
    pinChanged: {
      title: 'নতুন পিন সেট হয়েছে',
      body: 'পেমেন্ট নিশ্চিত করতে ও অ্যাপ খুলতে এটি ব্যবহার করুন। আপনি না করে থাকলে এখনই পাসওয়ার্ড বদলান।',
    },
    deletionRequested: {
      title: 'অ্যাকাউন্ট মোছার অনুরোধ পেয়েছি',
      body: 'পেমেন্ট বন্ধ আছে। ৩০ দিনের মধ্যে অ্যাকাউন্ট মুছে ফেলা হবে। বাতিল করতে সাপোর্টে যোগাযোগ করুন।',
    },
    deletionCancelled: {
      title: 'মোছার অনুরোধ বাতিল হয়েছে',
      body: 'আপনার অ্যাকাউন্ট ও খাতা মোছা হবে না।',
    },
    accountFrozen: {
      title: 'অ্যাকাউন্ট স্থগিত হয়েছে',
      body: 'সাপোর্ট আপনার অ্যাকাউন্টের পেমেন্ট বন্ধ রেখেছে। খাতা চালু আছে।',
    },
    accountUnfrozen: {
      title: 'অ্যাকাউন্ট আবার চালু হয়েছে',
      body: 'সাপোর্ট আপনার অ্যাকাউন্টের স্থগিতাদেশ তুলে নিয়েছে।',
    },
  },
  payment: {
    recharge: {
      paymentSucceeded: ({ amount, target }) => ({
        title: 'রিচার্জ সফল',
        body: `${target} নম্বরে ${amount} রিচার্জ হয়েছে।`,
      }),
      paymentFailed: ({ total, target }) => ({
        title: 'রিচার্জের টাকা ফেরত হয়েছে',
        body: `${target} নম্বরে রিচার্জ হয়নি। ${total} আপনার ওয়ালেটে ফেরত এসেছে।`,
      }),
      paymentSentToSupport: ({ amount, target }) => ({
        title: 'রিচার্জ যাচাই চলছে',
        body: `${target} নম্বরে ${amount} রিচার্জটি সাপোর্ট যাচাই করছে। আবার পাঠাবেন না।`,
      }),
    },
    bill: {
      paymentSucceeded: ({ amount, target }) => ({
        title: 'বিল পরিশোধ হয়েছে',
        body: `${target}-এর ${amount} বিল পরিশোধ হয়েছে।`,
      }),
      paymentFailed: ({ total, target }) => ({
        title: 'বিলের টাকা ফেরত হয়েছে',
        body: `${target}-এর বিল পরিশোধ হয়নি। ${total} আপনার ওয়ালেটে ফেরত এসেছে।`,
      }),
      paymentSentToSupport: ({ amount, target }) => ({
        title: 'বিল পরিশোধ যাচাই চলছে',
        body: `${target}-এর ${amount} বিলটি সাপোর্ট যাচাই করছে। আবার পরিশোধ করবেন না।`,
      }),
    },
    topup: {
      paymentSucceeded: ({ amount }) => ({
        title: 'টাকা যোগ হয়েছে',
        body: `আপনার ওয়ালেটে ${amount} যোগ হয়েছে।`,
      }),
      paymentFailed: ({ amount }) => ({
        title: 'টাকা যোগ হয়নি',
        body: `${amount} পেমেন্টটি সম্পন্ন হয়নি।`,
      }),
      paymentSentToSupport: ({ amount }) => ({
        title: 'পেমেন্ট যাচাই চলছে',
        body: `আপনার ${amount} পেমেন্টটি সাপোর্ট যাচাই করছে। ফলাফল জানিয়ে দেওয়া হবে।`,
      }),
    },
  },
  newDevice: (deviceLabel) => ({
    title: 'নতুন ডিভাইসে সাইন ইন',
    body: `“${deviceLabel}” থেকে আপনার পাসওয়ার্ড দেওয়া হয়েছে। আপনি না করে থাকলে এখনই পাসওয়ার্ড বদলান।`,
  }),
  customerDeleted: {
    due: (name, amount) => ({
      title: 'মুছে ফেলা কাস্টমারের বাকি ছিল',
      body: `অন্য ডিভাইসের হিসাবসহ ${name}-এর ${amount} বাকি ছিল। আবার যোগ করতে চাপুন।`,
    }),
    advance: (name, amount) => ({
      title: 'মুছে ফেলা কাস্টমারের অগ্রিম ছিল',
      body: `অন্য ডিভাইসের হিসাবসহ ${name}-এর ${amount} অগ্রিম ছিল। আবার যোগ করতে চাপুন।`,
    }),
    settled: (name) => ({
      title: 'মুছে ফেলা কাস্টমারের বাকি ছিল না',
      body: `অন্য ডিভাইসের হিসাবসহ ${name}-এর কোনো বাকি ছিল না। আবার যোগ করতে চাপুন।`,
    }),
  },
};
