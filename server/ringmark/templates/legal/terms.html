{% extends "legal/layout.html" %}

{% block title %}Terms of use{% endblock %}

{% block content %}
  <p>{{ operator_name }} provides Ringmark. By using the app you agree to these terms.</p>

  <h2>Ringmark Premium</h2>
  <p>Premium lets circles follow your location, lets you turn circle fill off, and removes ads. You buy it monthly or annually through the App Store or Google Play, at the price shown before you confirm. The store's own terms apply too.</p>
  <p>One subscription works on up to five installs of the app. Adding a sixth removes the oldest.</p>

  <h2>Renewing and cancelling</h2>
  <p>Your subscription renews automatically until you cancel it in your store account, at least 24 hours before the period ends. Deleting the app doesn't cancel it. You keep Premium to the end of the period you paid for. The store handles refunds.</p>

  <h2>Accuracy</h2>
  <p>Distances are straight lines, and positions depend on your phone and the map. Don't rely on Ringmark for navigation, safety or legal boundaries.</p>

  <h2>Your circles and markers</h2>
  <p>They are yours, and they are stored only on your phone. We can't recover them, so export any that matter to you.</p>

  <h2>Maps and ads</h2>
  <p>Google provides the map, under the <a href="https://maps.google.com/help/terms_maps/">Google Maps terms</a>. Sponsors are responsible for the sites that their banners open.</p>

  <h2>Your rights</h2>
  <p>Nothing here limits the rights that consumer law gives you.</p>
{% endblock %}
