{% extends "legal/layout.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
  <p>Ringmark has no accounts. Your circles, markers and location are never sent to us. {{ operator_name }} is responsible for the data below.</p>

  <h2>What reaches our server</h2>
  <ul>
    <li>A random install id, to check whether this phone has Premium.</li>
    <li>If you subscribe, the store's purchase reference, your plan and its status. We never see your payment details.</li>
    <li>Your e-mail, if you choose to give it. We use it only to send a code that restores Premium on another phone.</li>
    <li>Your IP address, as with any request, which we use to limit abuse.</li>
  </ul>

  <h2>Ads</h2>
  <p>The free version shows a banner from our own server. The request for it carries no identifier and no location. With Premium, the app doesn't make it.</p>

  <h2>Other companies</h2>
  <p>Google supplies the map, so it learns which area you are viewing, under <a href="https://policies.google.com/privacy">its privacy policy</a>. Apple or Google takes your payment. Our mail provider delivers restore codes. We sell no data.</p>

  <h2>How long we keep it</h2>
  <p>An e-mail from a checkout that you didn't finish is deleted after 30 days. We keep a subscription's record so that you can restore it.</p>

  <h2>Your choices</h2>
  <p>Write to us to see what we hold or to have your e-mail erased. Premium keeps working without it.</p>
{% endblock %}
