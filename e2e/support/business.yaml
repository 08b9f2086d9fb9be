name: Ọjà Pay
support:
  phone: 0201 234 5678
  email: help@oja.example
products:
  cards: off
  swap: off
fees:
  transfer:
    - fee: 15
  stampDuty:
    from: 10,000
    amount: 50
limits:
  airtime:
    min: 200
