{% extends "dispatch/base.html" %}
{% load qr_codes %}

{% block title %}Your rider code{% endblock %}

{% block content %}
  {% if pickup %}
    <section class="centered">
      <h1>Show this at the counter</h1>
      <img src="{{ code|qr_code_uri }}" alt="QR code of your rider code" />
      <output aria-label="Rider code">{{ code }}</output>
      <p>Show it only once you have the parcels.</p>
    </section>
    <section>
      <h2>{{ pickup.station.name }}</h2>
      <p>{{ pickup.station.address }}</p>
      <dl>
        <div><dt>Pickup</dt><dd>{{ pickup.scheduled_for|date:"D j M, H:i" }}</dd></div>
        <div><dt>Parcels</dt><dd>{{ pickup.parcels.count }}</dd></div>
        <div><dt>Rider</dt><dd>{{ pickup.rider_name }}</dd></div>
      </dl>
    </section>
  {% else %}
    <section class="centered">
      <h1>This link no longer works</h1>
      <p>The pickup is finished or was changed. If you have another, use the link in your newest SMS.</p>
    </section>
  {% endif %}
{% endblock %}
